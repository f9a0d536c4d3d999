/* global document */
// Progressive enhancement: every page also works without this script.
for (const button of document.querySelectorAll("[data-password-toggle]")) {
  const input = document.getElementById(button.dataset.passwordToggle);
  button.hidden = false;
  button.addEventListener("click", () => {
    const isMasked = input.type === "password";
    input.type = isMasked ? "text" : "password";
    button.textContent = isMasked ? "Hide" : "Show";
  });
}

for (const form of document.forms) {
  const submitButton = form.querySelector("[type=submit]");
  // A second submission would consume a single-use link or report the new login as taken.
  form.addEventListener("submit", () => (submitButton.disabled = true));
  // Android can keep this tab open behind the app, where the next user could read the password.
  document.addEventListener("visibilitychange", () => {
    if (!submitButton.disabled) return;
    if (form.elements.password) form.elements.password.value = "";
    submitButton.disabled = false;
  });
}

document.querySelector("[aria-invalid=true]")?.focus();
document.querySelector("[role=alert]")?.scrollIntoView({ block: "center" });
