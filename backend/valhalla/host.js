// Runs Valhalla in a process of its own. Inside the backend it would share the thread pool
// with file and crypto work, never free a replaced region, and take sync down if it crashed.
import { Actor } from "@valhallajs/valhallajs";

const actor = new Actor(process.argv[2]);

process.on("message", ({ id, action, query }) => {
  actor[action](query).then(
    (result) => process.send({ id, result }),
    ({ code, message }) => process.send({ id, error: { code, message } }),
  );
});
// An ordinary exit would wait for searches that nobody is listening to.
process.on("disconnect", () => process.kill(process.pid, "SIGKILL"));
