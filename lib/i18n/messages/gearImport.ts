import { defineMessages } from '../defineMessages';

export const gearImport = defineMessages({
  en: {
    title: 'Import a list',
    file: {
      title: 'From a file',
      message: 'A CSV from LighterPack, Excel or Google Sheets.',
      choose: 'Choose a file',
    },
    text: {
      label: 'Or paste a list',
      placeholder: 'Dome tent\nPegs x8\nSleeping bag x2',
      hint: 'One item a line, or cells copied from a spreadsheet.',
    },
    preview: 'Preview',
    found: { one: '1 item on this list', other: '%{count} items on this list' },
    owned: 'In your gear',
    someOwned: {
      one: '1 is already in your gear.',
      other: '%{count} are already in your gear.',
    },
    allOwned: 'You already have everything on this list.',
    adjusted: 'Changed',
    someAdjusted: { one: '1 item was changed to fit', other: '%{count} items were changed to fit' },
    adjustedDetail:
      'Names hold 40 characters and quantities are 1 to 99. The original is kept in the notes.',
    adding: 'Adding your gear',
    added: { one: 'Added 1 item', other: 'Added %{count} items' },
    partlyAdded:
      'Couldn’t save more than %{count} items. Free up space on your phone, then add the rest.',
    errors: {
      empty: 'No gear found. Put one item on each line, such as “Pegs x8”.',
      tooLarge: 'This is over 2 MB, too large for a gear list. Use a CSV with only your gear.',
      tooManyRows: 'This list has more than 2,000 rows. Split it and import each part.',
      notUtf8:
        'This isn’t UTF-8 text; it may be Big5, UTF-16 or an Excel workbook. In Excel, choose Save As, then “CSV UTF-8”. You can also paste the cells here.',
      notList: 'This isn’t a CSV or text list. Save it as “CSV UTF-8”, or paste its cells here.',
      unbalancedQuote:
        'Line %{lineNumber} has a stray quotation mark ("). Remove it, then try again.',
    },
  },
  'zh-TW': {
    title: '匯入清單',
    file: {
      title: '從檔案',
      message: 'LighterPack、Excel 或 Google 試算表的 CSV 檔。',
      choose: '選擇檔案',
    },
    text: {
      label: '或貼上清單',
      placeholder: '圓頂帳\n營釘 x8\n睡袋 x2',
      hint: '一行一項，也可以貼上試算表的儲存格。',
    },
    preview: '預覽',
    found: { one: '清單上有 1 項', other: '清單上有 %{count} 項' },
    owned: '已經有了',
    someOwned: {
      one: '有 1 項已在你的裝備裡。',
      other: '有 %{count} 項已在你的裝備裡。',
    },
    allOwned: '這份清單上的裝備你都有了。',
    adjusted: '已調整',
    someAdjusted: { one: '有 1 項經過調整', other: '有 %{count} 項經過調整' },
    adjustedDetail: '名稱最多 40 個字，數量為 1 到 99。原本的內容會留在備註。',
    adding: '正在加入裝備',
    added: { one: '已加入 1 項', other: '已加入 %{count} 項' },
    partlyAdded: '只儲存了 %{count} 項。請清出手機的儲存空間，再加入其餘的。',
    errors: {
      empty: '找不到裝備。請一行寫一項，例如「營釘 x8」。',
      tooLarge: '超過 2 MB，太大了。請改用只有裝備的 CSV 檔。',
      tooManyRows: '這份清單超過 2,000 列。請拆成幾份再分別匯入。',
      notUtf8:
        '這不是 UTF-8 文字，可能是 Big5、UTF-16 或 Excel 活頁簿。請在 Excel 另存新檔，格式選「CSV UTF-8」，或把儲存格貼到這裡。',
      notList: '這不是 CSV 或文字清單。請另存為「CSV UTF-8」，或把儲存格貼到這裡。',
      unbalancedQuote: '第 %{lineNumber} 行有多餘的引號（"）。請刪除後再試一次。',
    },
  },
});
