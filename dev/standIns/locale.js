const KEY = "language";

/** The browser's languages stand in for the phone's. */
export const browserLocale = {
  chosen: () => localStorage.getItem(KEY) ?? "",
  preferred: () => [browserLocale.chosen(), ...window.navigator.languages],
  choose(key) {
    localStorage.setItem(KEY, key);
    window.location.reload();
  },
};
