// The providers' browser flows load their scripts into the page, so a browser signs in by e-mail only.
export const signIn = {providers: []};
