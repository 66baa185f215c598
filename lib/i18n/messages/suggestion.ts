import { defineMessages } from '../defineMessages';

export const suggestion = defineMessages({
  en: {
    bestSpot: 'Best spot',
    findShade: 'Best spot',
    aimTarp: 'Aim the tarp',
    aimTarpAction: 'Aim shade',
    item: 'Item to move',
    searching: 'Looking for shade…',
    time: 'Time',
    shadeAt: 'Shade the living area at',
    card: 'Move to spot %{rank}: %{title}. %{detail}',
    shadeShare: 'shade',
    reasons: {
      throughout: 'Shaded the whole time',
      from: 'Shaded from %{start}',
      until: 'Shaded until %{end}',
      between: 'Shaded %{start}–%{end}',
      mostlySun: 'Mostly in the sun',
      lessSun: '%{duration} less sun than now',
      moreShade: 'More of it in shade than now',
      fits: 'Fits inside the site with no overlap',
      doorDownwind: 'door away from the wind',
      tarpCovers: 'Its shadow falls on %{name}',
      tarpCoverage: 'Covers %{coverage}%, against %{currentCoverage}% now',
    },
    notices: {
      noItem: {
        title: 'Nothing to move yet',
        message: 'Place a tent or a living area, then look for shade for it.',
      },
      noOutline: {
        title: 'Draw the site first',
        message: 'Suggestions stay inside its outline.',
      },
      locked: { title: '%{name} is locked', message: 'Unlock it to look for a better spot.' },
      nothingFits: {
        title: '%{name} doesn’t fit anywhere',
        message: 'Make it smaller, or move something out of the way.',
      },
      nothingBetter: {
        title: 'No spot is shadier than this one',
        message: 'For more shade, add the site’s trees or put up a tarp.',
      },
      noLivingArea: {
        title: 'No living area to shade',
        message: 'Place one first.',
      },
      noShadow: {
        title: '%{name} gives no shade',
        message: 'It must cast a shadow and be higher than 1.2 m.',
      },
      sunTooLow: {
        title: 'The sun is too low for that',
        message: 'The tarp would have to stand outside the site. Try a time nearer midday.',
      },
      noRoom: {
        title: 'No room for the tarp there',
        message: 'Something is in the way at this time. Move it, or try another time.',
      },
      alreadyAimed: {
        title: 'The tarp is already well aimed',
        message: 'No free spot shades more of the living area at this time.',
      },
    },
    fireClearance: '%{message} Tents and tarps also stay %{clearance}\u00a0m from a fire.',
    actions: { place: 'Place items', outline: 'Draw the outline', unlock: 'Unlock' },
  },
  'zh-TW': {
    bestSpot: '最佳位置',
    findShade: '最佳位置',
    aimTarp: '天幕遮蔭',
    aimTarpAction: '對準遮蔭',
    item: '要移動的物件',
    searching: '正在尋找陰涼處…',
    time: '時間',
    shadeAt: '何時遮住客廳區',
    card: '移到位置 %{rank}：%{title}。%{detail}',
    shadeShare: '遮蔭',
    reasons: {
      throughout: '整段都有遮蔭',
      from: '%{start} 起有遮蔭',
      until: '%{end} 前有遮蔭',
      between: '%{start}–%{end} 有遮蔭',
      mostlySun: '大多時候曬得到太陽',
      lessSun: '比現在少曬 %{duration}',
      moreShade: '遮到的範圍比現在大',
      fits: '在營位內，也不會重疊',
      doorDownwind: '帳門背風',
      tarpCovers: '影子會落在%{name}',
      tarpCoverage: '可遮住 %{coverage}%，現在是 %{currentCoverage}%',
    },
    notices: {
      noItem: { title: '還沒有可以移動的物件', message: '先放上帳篷或客廳區，再幫你找陰涼處。' },
      noOutline: { title: '請先畫出營位範圍', message: '建議的位置都會在營位範圍內。' },
      locked: { title: '「%{name}」已鎖定', message: '解除鎖定後，才能幫它找更好的位置。' },
      nothingFits: {
        title: '「%{name}」哪裡都放不下',
        message: '把它改小一點，或先移開其他東西。',
      },
      nothingBetter: {
        title: '沒有比現在更陰涼的位置了',
        message: '想要更多遮蔭，可以加上營地的樹，或搭個天幕。',
      },
      noLivingArea: { title: '還沒有客廳區', message: '先放上客廳區，才能把天幕的影子對準它。' },
      noShadow: { title: '「%{name}」無法遮蔭', message: '它必須會產生陰影，而且高於 1.2 m。' },
      sunTooLow: {
        title: '這個時間太陽太低了',
        message: '天幕得搭到營位外才遮得到，試試接近中午的時間。',
      },
      noRoom: {
        title: '那裡沒有空間搭天幕',
        message: '這個時間要搭的位置被擋住了，請移開東西或換個時間。',
      },
      alreadyAimed: {
        title: '天幕的位置剛剛好',
        message: '這個時間沒有其他空位能遮住更多客廳區。',
      },
    },
    fireClearance: '%{message}帳篷和天幕也要離焚火台 %{clearance}\u00a0m 以上。',
    actions: { place: '擺放物件', outline: '畫出營位範圍', unlock: '解除鎖定' },
  },
});
