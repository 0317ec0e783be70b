/** A system permission, which prompts only while it is undetermined. */
export const newPermission = () => ({
  permission: 'undetermined',
  /** What the user will choose at the prompt. */
  answer: 'granted',
  prompts: 0,
});

export const responseOf = ({ permission }) => ({ status: permission, granted: permission === 'granted' });

export function ask(holder) {
  if (holder.permission === 'undetermined') {
    holder.prompts += 1;
    holder.permission = holder.answer;
  }
  return responseOf(holder);
}
