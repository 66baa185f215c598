import { defineMessages } from '../defineMessages';

export const share = defineMessages({
  en: {
    shareImage: 'Share image',
    options: { showWind: 'Wind arrow', showSun: 'Sun time and shadows', showLegend: 'Legend' },
    unavailable: {
      showWind: 'No wind is chosen for this plan',
      showSun: 'This plan has no location',
      showLegend: 'This plan has no items',
    },
    errors: {
      capture: 'Couldn’t make the image. Free up some space and try again.',
      sharing: 'Couldn’t open the share sheet. Try again.',
    },
    image: {
      gridScale: '1 square = 1 m',
      wind: {
        manual: 'Wind set by hand',
        hour: 'Wind for %{date} %{time}, from MET Norway',
        day: 'Prevailing wind on %{date}, from MET Norway',
      },
      moreItems: '+ %{itemCount} more',
    },
  },
  'zh-TW': {
    shareImage: '分享圖片',
    options: { showWind: '風向箭頭', showSun: '日照時間與陰影', showLegend: '圖例' },
    unavailable: {
      showWind: '這張配置圖還沒選擇風向',
      showSun: '這張配置圖還沒設定位置',
      showLegend: '這張配置圖還沒有物件',
    },
    errors: {
      capture: '無法產生圖片。請清出一些儲存空間後再試一次。',
      sharing: '無法開啟分享選單，請再試一次。',
    },
    image: {
      gridScale: '1 格 = 1 m',
      wind: {
        manual: '風向為手動設定',
        hour: '%{date} %{time} 的風，來自 MET Norway',
        day: '%{date}的主要風向，來自 MET Norway',
      },
      moreItems: '還有 %{itemCount} 項',
    },
  },
});
