import { createAction } from "@reduxjs/toolkit";

/** Slices drop what they hold for this user id. */
export const accountWiped = createAction<string>("account/wiped");
