/** The native half of React Native's renderer: a tree of views, read and operated as a screen reader does. */
let roots = [];
let dispatchEvent;
let editCount = 0;

const copy = (view, props, children) => ({ ...view, props: { ...view.props, ...props }, children });

globalThis.nativeFabricUIManager = {
  createNode(tag, name, _rootTag, props, handle) {
    // Nothing is drawn until the safe area is known.
    if (name === 'RNCSafeAreaProvider') {
      const insets = { top: 24, right: 0, bottom: 16, left: 0 };
      const frame = { x: 0, y: 0, width: 390, height: 844 };
      setTimeout(() => dispatchEvent(handle, 'topInsetsChange', { insets, frame }));
    }
    return { tag, name, props: props ?? {}, handle, children: [] };
  },
  cloneNodeWithNewChildren: (view) => copy(view, {}, []),
  cloneNodeWithNewProps: (view, props) => copy(view, props, view.children),
  cloneNodeWithNewChildrenAndProps: (view, props) => copy(view, props, []),
  appendChild: (parent, child) => void parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => void set.push(child),
  completeRoot: (_rootTag, set) => void (roots = set),
  registerEventHandler: (handler) => void (dispatchEvent = handler),
  dispatchCommand() {},
  sendAccessibilityEvent() {},
  configureNextLayoutAnimation() {},
  setIsJSResponder() {},
  unstable_getCurrentEventPriority: () => 0,
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
};

function isHidden({ props }) {
  return props.display === 'none' || props.importantForAccessibility === 'no-hide-descendants';
}

function shownViews(views = roots) {
  const inside = ({ name, children }) => (name === 'RNSScreenStack' ? children.slice(-1) : children);
  return views.flatMap((view) => (isHidden(view) ? [] : [view, ...shownViews(inside(view))]));
}

function nameOf(view) {
  const texts = shownViews([view]).filter(({ name }) => name === 'RCTRawText');
  return view.props.accessibilityLabel ?? texts.map(({ props }) => props.text).join('');
}

function kindOf({ name, props }) {
  if (name === 'AndroidTextInput') return 'field';
  if (props.accessibilityState?.disabled) return null;
  if (props.accessible && props.focusable) return 'control';
  return name === 'RCTText' ? 'text' : null;
}

export function readScreen() {
  return shownViews()
    .filter(kindOf)
    .map((view) => ({ tag: view.tag, kind: kindOf(view), name: nameOf(view) }));
}

function send(tag, event, details) {
  const view = shownViews().find((shown) => shown.tag === tag);
  if (view) dispatchEvent(view.handle, event, { target: tag, ...details });
  return Boolean(view);
}

export const press = (tag) => send(tag, 'topClick', {});
export const type = (tag, text) => send(tag, 'topChange', { text, eventCount: ++editCount });
