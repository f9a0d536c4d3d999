/** Increase this when a change alters any picture, so that the next import redraws every lesson. */
export const ILLUSTRATOR_VERSION = 3;
