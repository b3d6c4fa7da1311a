/** What the operating system shows for the app: its name, and why it asks for a permission. */
const en = {
  CFBundleDisplayName: 'Expense Approval',
  NSCameraUsageDescription: 'The camera is used to photograph receipts and leave documents.',
  NSPhotoLibraryUsageDescription: 'Your photos are used to attach receipts and leave documents.',
  NSFaceIDUsageDescription: 'Face ID is used to unlock your payslips.',
};

const zh: typeof en = {
  CFBundleDisplayName: '费用审批',
  NSCameraUsageDescription: '用于拍摄票据和请假证明。',
  NSPhotoLibraryUsageDescription: '用于从相册添加票据和请假证明。',
  NSFaceIDUsageDescription: '用于解锁你的工资单。',
};

export const nativeTexts = { en, zh };
