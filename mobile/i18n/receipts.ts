import { defineTexts } from './texts';

export const receipts = defineTexts({
  en: {
    source: { camera: 'Camera', library: 'Photos', pdf: 'PDF' },
    preparing: { one: 'Preparing %{count} file…', other: 'Preparing %{count} files…' },
    removeTitle: 'Remove this file?',
    refusedFile: 'The server didn’t take file %{position}. Remove it and add another.',
    deniedTitle: 'Permission needed',
    openSettings: 'Open Settings',
    troubleTitle: 'Not everything was added',
    trouble: {
      cameraDenied: 'To photograph a receipt, allow this app to use the camera in Settings.',
      libraryDenied: 'To choose a receipt from your photos, allow this app to see them in Settings.',
      pickerFailed: 'That couldn’t be opened. Try another way to add the file.',
      tooMany: 'An expense takes at most %{receipts} receipts, so the rest were left out.',
      pdfTooLarge: 'A PDF can be at most %{megabytes} MB. Choose a smaller one, or take a photo.',
      unreadable: 'A picture couldn’t be read. Take it again or choose another. Your draft is unchanged.',
      notStored: 'This device couldn’t store a file. Free some space and try again.',
    },
  },
  zh: {
    source: { camera: '拍照', library: '相册', pdf: 'PDF' },
    preparing: '正在处理 %{count} 个文件…',
    removeTitle: '移除这个文件？',
    refusedFile: '服务器未接收第 %{position} 个文件，请移除后重新添加。',
    deniedTitle: '需要授权',
    openSettings: '打开设置',
    troubleTitle: '有文件未能添加',
    trouble: {
      cameraDenied: '如需拍摄票据，请在设置中允许本应用使用相机。',
      libraryDenied: '如需从相册选择票据，请在设置中允许本应用访问照片。',
      pickerFailed: '无法打开，请换一种方式添加文件。',
      tooMany: '每笔费用最多 %{receipts} 张票据，其余未添加。',
      pdfTooLarge: 'PDF 不能超过 %{megabytes} MB。请选择较小的文件，或改为拍照。',
      unreadable: '有图片无法读取，请重拍或另选一张。草稿不受影响。',
      notStored: '本设备无法保存文件，请清理存储空间后重试。',
    },
  },
});
