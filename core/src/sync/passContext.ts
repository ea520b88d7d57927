import type { Store } from "../store";
import type { Jobs } from "./jobs";
import type { Link } from "./link";

/** What the steps of one pass share. */
export interface PassContext {
  store: Store;
  link: Link;
  jobs: Jobs;
  phoneId: string;
}
