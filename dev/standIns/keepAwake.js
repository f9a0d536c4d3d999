/** The preview leaves the computer's screen saver alone. */
export function createKeepAwakeStandIn() {
  return { activate() {}, deactivate() {} };
}
