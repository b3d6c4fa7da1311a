import { Platform, type ViewProps } from 'react-native';

/**
 * For content that holds no control, since a browser's keyboard scrolls only what has the focus. Android's
 * screen reader would read such a view as one item.
 */
export const tabStop = Platform.select<Pick<ViewProps, 'tabIndex'>>({ web: { tabIndex: 0 } });
