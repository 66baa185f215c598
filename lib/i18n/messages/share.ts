import { defineMessages } from '../defineMessages';

export const share = defineMessages({
  en: {
    shareImage: 'Share image',
    options: { showWind: 'Wind arrow', showSun: 'Sun time and shadows', showLegend: 'Legend' },
    unavailable: {
      noWind: 'No wind is chosen for this plan',
      pastWind: 'The chosen hour has passed. Pick another in Weather.',
      noLocation: 'This plan has no location',
      noLegend: 'This plan has no tents, tarps or cars',
    },
    errors: {
      capture: 'Couldn’t make the image. Free up space on your phone and try again.',
      sharing: 'Couldn’t open the share sheet. Try again.',
    },
    image: {
      stay: { one: '%{dates} (1 night)', other: '%{dates} (%{dayCount} days, %{count} nights)' },
      smoke: 'Smoke',
      smokeKey: 'Wavy lines show where the fire’s smoke drifts.',
      fireClearance: 'Keep fabric %{distance} away',
      brings: 'Brings %{gear}',
      unclaimed: 'Unclaimed: %{gear}',
      listSeparator: ', ',
      moreItems: '+ %{itemCount} more',
      gridScale: '1 square = %{length}',
      shadows: 'Shadows at %{time}',
      wind: {
        manual: 'Wind set by hand',
        hour: 'Wind on %{date} %{time}',
        earlierHour: 'Wind from an earlier forecast for %{date} %{time}',
        earlier: 'Wind from an earlier forecast',
      },
      credit: 'Forecast by MET Norway',
      datedCredit: 'Forecast by MET Norway, as of %{date}',
    },
  },
  'zh-TW': {
    shareImage: '分享圖片',
    options: { showWind: '風向箭頭', showSun: '日照時間與影子', showLegend: '圖例' },
    unavailable: {
      noWind: '這張配置圖還沒選擇風向',
      pastWind: '選擇的時段已經過了，請到「天氣」重新選擇。',
      noLocation: '這張配置圖還沒設定位置',
      noLegend: '這張配置圖還沒有帳篷、天幕或車',
    },
    errors: {
      capture: '無法產生圖片。請清出手機的儲存空間後再試一次。',
      sharing: '無法開啟分享選單，請再試一次。',
    },
    image: {
      stay: { one: '%{dates}（兩天一夜）', other: '%{dates}（%{dayCount} 天 %{count} 夜）' },
      smoke: '煙',
      smokeKey: '波浪線是焚火台的煙飄散的方向。',
      fireClearance: '帳篷、天幕請距離 %{distance}',
      brings: '帶%{gear}',
      unclaimed: '還沒人認領：%{gear}',
      listSeparator: '、',
      moreItems: '還有 %{itemCount} 項',
      gridScale: '1 格 = %{length}',
      shadows: '影子 %{time}',
      wind: {
        manual: '風向為手動設定',
        hour: '%{date} %{time} 的風',
        earlierHour: '風向來自先前對 %{date} %{time} 的預報',
        earlier: '風向來自先前的預報',
      },
      credit: '預報來源 MET Norway',
      datedCredit: '預報來源 MET Norway（%{date}更新）',
    },
  },
});
