const NOTE = /Free|Uses 1 search.*|No vehicles listed|\d vehicles at once/.source;

/** A button's name is its label, and then any note under it. */
export const labelPattern = (label: string) =>
  new RegExp(`^${label.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}( (${NOTE}))?$`);
