type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

interface BilingualMessages<Messages> {
  en: Messages;
  bn: NoInfer<Translation<Messages>>;
}

/** Makes a key that is missing from `bn`, or only in `bn`, a type error. */
export function defineMessages<const Messages>(
  messages: BilingualMessages<Messages>,
): BilingualMessages<Messages> {
  return messages;
}
