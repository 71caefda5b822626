export const host = {defaultServerUrl: window.location.origin, locale: navigator.language};
