import { defineMessages } from '../defineMessages';

export const scene = defineMessages({ en: {}, 'zh-TW': {} });
