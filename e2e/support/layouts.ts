import { deskOptions, phoneOptions } from '../../scripts/chromium';

/** For `test.use(layouts.desk)`, for `newDevice(layouts.desk)`, or to run one test in each. */
export const layouts = { phone: phoneOptions, desk: deskOptions };
