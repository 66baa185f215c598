import { defineMessages } from '../defineMessages';

export const plans = defineMessages({ en: {}, 'zh-TW': {} });
