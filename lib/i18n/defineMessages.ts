type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

/**
 * Requires the Chinese messages to have exactly the English keys. `%{name}` is a parameter, and a
 * `{ one, other }` pair is one message whose form follows the `count` parameter.
 */
export function defineMessages<Messages>(messages: {
  en: Messages;
  'zh-TW': Translation<NoInfer<Messages>>;
}) {
  return messages;
}
