/** What a phone's Hermes has and this older one lacks. Only as much as the app calls. */
globalThis.global = globalThis;

function supply(owner, name, value) {
  if (!owner[name]) Object.defineProperty(owner, name, { value, writable: true, configurable: true });
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}
supply(Array.prototype, 'at', at);
supply(String.prototype, 'at', at);

const fulfilled = (value) => ({ status: 'fulfilled', value });
const rejected = (reason) => ({ status: 'rejected', reason });
supply(Promise, 'allSettled', (tasks) =>
  Promise.all([...tasks].map((task) => Promise.resolve(task).then(fulfilled, rejected))),
);

supply(
  globalThis,
  'WeakRef',
  class {
    constructor(target) {
      this.deref = () => target;
    }
  },
);

supply(
  globalThis,
  'TextEncoder',
  class {
    encode(text = '') {
      return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
    }
  },
);

/** English numbers, and the day in the sample company's time zone. */
supply(globalThis, 'Intl', {
  NumberFormat: class {
    constructor(_locale, { maximumFractionDigits = 3 } = {}) {
      this.format = (value) => value.toFixed(maximumFractionDigits).replace(/\B(?=(\d{3})+(\.|$))/g, ',');
    }
  },
  DateTimeFormat: class {
    constructor(locale, { timeZone } = {}) {
      if (locale !== 'sv-SE' || timeZone !== 'Asia/Shanghai')
        throw new Error(`No stand-in for dates in ${locale} at ${timeZone}`);
      this.format = (moment) => new Date(Number(moment) + 8 * 3_600_000).toISOString().slice(0, 10);
    }
  },
});

/** Named groups in patterns that are built at run time, as React Navigation's are. */
globalThis.RegExp = new Proxy(RegExp, {
  construct(Plain, [pattern, flags]) {
    if (typeof pattern !== 'string' || !/\(\?<\w+>/.test(pattern)) return new Plain(pattern, flags);
    const names = [];
    const unnamed = pattern.replace(/\\.|\[(?:\\.|[^\]])*\]|\((?:\?<(\w+)>|(?!\?))/g, (token, name) => {
      if (token[0] !== '(') return token;
      names.push(name);
      return '(';
    });
    return Object.assign(new Plain(unnamed, flags), {
      exec(text) {
        const match = Plain.prototype.exec.call(this, text);
        const groups = names.flatMap((name, index) => (match && name ? [[name, match[index + 1]]] : []));
        return match && Object.assign(match, { groups: Object.fromEntries(groups) });
      },
    });
  },
});
