export class OtherTabError extends Error {
  constructor() {
    super("Another tab has the stores open.");
  }
}

export class InsecureAddressError extends Error {
  constructor() {
    super("A browser gives storage and positions only to a page on HTTPS.");
  }
}
