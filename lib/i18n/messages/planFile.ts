import { defineMessages } from '../defineMessages';

export const planFile = defineMessages({
  en: {
    share: {
      action: 'Share plan file',
      includeNotes: 'Put my notes in the plan file',
      coordinatesNote: 'The plan file includes the site’s coordinates.',
    },
    import: {
      action: 'Import plan file',
      title: 'Import plan',
      confirm: 'Import',
      confirmAgain: 'Import another copy',
      explanation: 'You get your own copy, and a diary entry that keeps the original.',
      itemCount: { one: '1 item', other: '%{count} items' },
      notes: 'Notes from the sender',
      done: 'Imported as your own copy',
    },
    history: {
      sameVersion: 'You have already imported this plan',
      otherVersion: 'You imported a different version of this plan',
      ownPlan: 'This plan is already on your phone',
      detail: 'Importing adds a new copy and changes nothing you have.',
    },
    refusal: {
      title: 'This plan can’t be imported',
      otherFormatTitle: "This file isn't a plan from this app",
      notPlanFile: 'Ask your friend to open their plan and tap Share, then “Share plan file”.',
      newerVersion: 'It was made with a newer Sunpitch. Update the app, then open it again.',
      unreadable: 'The file couldn’t be read. Save it to your phone, then choose it again.',
      tooLarge: 'The file is larger than %{maxSizeMb} MB, the limit for a plan file.',
      damaged:
        'The file is cut short, or was edited and not saved as UTF-8 JSON. Ask for it again.',
      tooManyItems: 'It has more than %{maxItemCount} items, the most that a plan can hold.',
      duplicateId: 'Two items have the same id (%{path}). Ask for the file again.',
      invalidOutline:
        'Its outline has edges that cross, no area, or not 3 to 100 corners. Ask for the file again.',
      invalidDate: 'It has a date that isn’t valid (%{path}). Ask for the file again.',
      outOfRange: 'A value is out of range (%{path}). Ask for the file again.',
      missingField: 'A value is missing (%{path}). Ask for the file again.',
      invalidValue: 'A value isn’t valid (%{path}). Ask for the file again.',
    },
  },
  'zh-TW': {
    share: {
      action: '分享配置檔',
      includeNotes: '在配置檔附上我的心得',
      coordinatesNote: '配置檔會包含營地的座標。',
    },
    import: {
      action: '匯入配置檔',
      title: '匯入配置圖',
      confirm: '匯入',
      confirmAgain: '再匯入一份',
      explanation: '匯入後會有一份你自己的配置圖，原稿則保留在日記裡。',
      itemCount: { one: '1 個物件', other: '%{count} 個物件' },
      notes: '分享者的心得',
      done: '已匯入成你的配置圖',
    },
    history: {
      sameVersion: '你已經匯入過這張配置圖',
      otherVersion: '你匯入過這張配置圖的其他版本',
      ownPlan: '手機上已經有這張配置圖',
      detail: '匯入只會多一份，不會更動現有的資料。',
    },
    refusal: {
      title: '無法匯入這張配置圖',
      otherFormatTitle: '這個檔案不是本 App 的配置圖',
      notPlanFile: '請朋友打開配置圖，點「分享」，再選「分享配置檔」。',
      newerVersion: '這個檔案來自較新版的 Sunpitch，請更新 App 後再開啟。',
      unreadable: '無法讀取檔案。請先把它存到手機，再選一次。',
      tooLarge: '檔案超過配置檔的上限 %{maxSizeMb} MB。',
      damaged: '檔案不完整，或是編輯後沒有存成 UTF-8 JSON。請對方重新傳送。',
      tooManyItems: '物件超過配置圖的上限 %{maxItemCount} 個。',
      duplicateId: '有兩個物件的編號相同（%{path}）。請對方重新傳送。',
      invalidOutline: '營位範圍的邊線交叉、沒有面積，或頂點不在 3 到 100 個之間。請對方重新傳送。',
      invalidDate: '有日期不正確（%{path}）。請對方重新傳送。',
      outOfRange: '有數值超出範圍（%{path}）。請對方重新傳送。',
      missingField: '缺少必要的資料（%{path}）。請對方重新傳送。',
      invalidValue: '有資料不正確（%{path}）。請對方重新傳送。',
    },
  },
});
