import { defineMessages } from '../defineMessages';

/** Shared by plan files, backups and shared text. */
export const transfer = defineMessages({
  en: {
    chooseAnother: 'Choose another file',
    openFailed: 'Couldn’t open the file. Save it to your phone, then import it.',
    writeFailed: 'Couldn’t create the file. Free up space on your phone and try again.',
    shareAsText: 'Share as text',
    shareFailed: 'Couldn’t open the share sheet. Try again.',
  },
  'zh-TW': {
    chooseAnother: '選擇其他檔案',
    openFailed: '無法開啟檔案。請先把它存到手機，再匯入。',
    writeFailed: '無法建立檔案。請清出手機的儲存空間後再試一次。',
    shareAsText: '以文字分享',
    shareFailed: '無法開啟分享選單，請再試一次。',
  },
});
