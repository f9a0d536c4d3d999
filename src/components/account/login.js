/** Returns what the user signs in with: an e-mail address, or a child's username. */
export function getLogin(user) {
  return user.email ?? user.username;
}
