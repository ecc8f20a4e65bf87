// The Chromium tests write these sessionStorage items before a page load.
export const CONDITIONS_KEY = 'conditions';
export const INSTALLATION_KEY = 'installation';
