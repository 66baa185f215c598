/** A plan name and a site name near their limit of 60 characters. */
export const longNames = {
  en: {
    name: 'The long Dragon Boat weekend with all three families, 2028',
    siteName: 'Upper Cedar Ridge Riverside Campground, terrace B, pitch 12',
  },
  'zh-TW': {
    name: '端午連假三家人一起上山看螢火蟲和雲海的團露'.repeat(3).slice(0, 60),
    siteName: '新竹尖石杉林溪畔景觀露營區第二層草皮營位'.repeat(3),
  },
};
