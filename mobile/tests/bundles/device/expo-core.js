/** The classes that Expo's native side gives to JavaScript. */
export class EventEmitter {
  subscriptions = new Set();

  addListener(event, listener) {
    const subscription = { event, listener, remove: () => this.subscriptions.delete(subscription) };
    this.subscriptions.add(subscription);
    return subscription;
  }

  removeListener(event, listener) {
    for (const known of this.subscriptions)
      if (known.event === event && known.listener === listener) known.remove();
  }

  removeAllListeners(event) {
    for (const known of this.subscriptions) if (known.event === event) known.remove();
  }

  emit(event, ...values) {
    for (const known of [...this.subscriptions]) if (known.event === event) known.listener(...values);
  }
}

export class SharedObject extends EventEmitter {
  release() {}
}

export const randomUUID = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
