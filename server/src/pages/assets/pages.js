/* global document, window */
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

// A second submission would consume a single-use link or report the new login as taken.
for (const form of document.forms) {
  const submitButton = form.querySelector("[type=submit]");
  form.addEventListener("submit", () => (submitButton.disabled = true));
  window.addEventListener("pageshow", () => (submitButton.disabled = false));
}

document.querySelector("[aria-invalid=true]")?.focus();
