import { FORMATS } from "../http/shapes.js";

export const slipUrlOf = id => id && `/slips/${id}`;

/** Null for anything but a URL that this server could have given. */
export const slipIdOf = url => {
    const id = /^\/slips\/(.+)$/.exec(url)?.[1];
    return FORMATS["lower-case UUID"].test(id) ? id : null;
};
