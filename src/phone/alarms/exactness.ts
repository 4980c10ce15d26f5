// iOS always rings on time, and has no setting for it.
export const isExact = async () => true;

export const openExactSettings = async () => {};
