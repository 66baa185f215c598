import { defineMessages } from '../defineMessages';

export const planFile = defineMessages({ en: {}, 'zh-TW': {} });
