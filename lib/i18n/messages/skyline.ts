import { defineMessages } from '../defineMessages';

export const skyline = defineMessages({
  en: {
    title: 'Skyline',
    hint: 'Drag to draw the ridges around you, or pick a side.',
    clear: 'Clear the skyline',
    cleared: 'Skyline cleared',
    side: 'Side',
    ridgeHeight: 'Ridge height',
    ridge: '%{direction}: %{elevation}° high',
    presets: { open: 'Open', lowHill: 'Low hill', ridge: 'Ridge', steepMountain: 'Steep mountain' },
    size: {
      action: 'Type height',
      title: '%{direction} ridge',
      height: 'Height',
      distance: 'Distance',
      hint: 'The height above your site, not above sea level, and the distance on a map.',
      tooSteep: 'That would be %{elevation}° high, and the limit is %{max}°. Check both numbers.',
    },
    sighting: {
      action: 'Sight on site',
      title: 'Sight the ridge',
      instructions:
        'Stand on your site and tap Start. Lift the phone to your eye, screen up, aim along its long edge at the ridge, and hold still until it buzzes. Never aim at the sun.',
      start: 'Start',
      startAgain: 'Sight another point',
      pending: 'Aim at the ridge and hold still',
      pendingHint: 'The first reading can take a minute.',
      added: 'Added to the skyline.',
      errors: {
        permissionDenied: 'The compass needs location access to find true north.',
        timeout:
          'The reading didn’t settle. Step away from cars and poles, wave the phone in a figure 8 and try again.',
        unavailable:
          'The compass or the tilt sensor isn’t available. Turn on location services, or draw the ridge instead.',
      },
    },
  },
  'zh-TW': {
    title: '稜線',
    hint: '拖曳畫出周圍的稜線，或先選一個方位。',
    clear: '清除稜線',
    cleared: '已清除稜線',
    side: '方位',
    ridgeHeight: '稜線高度',
    ridge: '%{direction}：仰角 %{elevation}°',
    presets: { open: '開闊', lowHill: '小山丘', ridge: '山脊', steepMountain: '陡峭高山' },
    size: {
      action: '輸入高度',
      title: '%{direction}的稜線',
      height: '高度',
      distance: '距離',
      hint: '高度是比營位高出多少，不是海拔；距離是地圖上的直線距離。',
      tooSteep: '這樣仰角是 %{elevation}°，上限為 %{max}°，請檢查兩個數字。',
    },
    sighting: {
      action: '現場測量',
      title: '測量稜線',
      instructions:
        '站在營位上點「開始」，把手機螢幕朝上舉到眼前，沿著長邊瞄準稜線，保持不動直到手機震動。請勿對著太陽。',
      start: '開始',
      startAgain: '再測一個點',
      pending: '請瞄準稜線，保持不動',
      pendingHint: '第一次測量可能需要一分鐘。',
      added: '已加進稜線。',
      errors: {
        permissionDenied: '指南針需要定位權限才能找到正北。',
        timeout: '讀數不穩定。請遠離車輛和營柱，拿手機畫幾次 8 字再試一次。',
        unavailable: '無法使用指南針或傾斜感測器。請開啟定位服務，或直接畫出稜線。',
      },
    },
  },
});
