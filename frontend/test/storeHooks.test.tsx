import { writeSetting } from "@ride-tracker/core/store";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { onlineManager } from "@tanstack/react-query";
import { signOut } from "../src/account";
import { useBikes } from "../src/hooks/useBikes";
import { useDraft } from "../src/hooks/useDraft";
import { useStoreQuery } from "../src/hooks/useStoreQuery";
import { accountWiped } from "../src/state/actions";
import { reduxStore } from "../src/state/store";
import { Providers, signInForTest, testSession } from "./support/accounts";
import { phone } from "./support/phone";

const BIKE = { name: "Tourer", type: "city", startKm: 0, archived: false };

const addBike = ({ store }) =>
  store.write((writer) =>
    writer.create("bike", store.environment.newId(), BIKE),
  );
const mount = (hook) => renderHook(hook, { wrapper: Providers });

async function mountDraft() {
  const mounted = mount(() => useDraft("notes"));
  await waitFor(() => expect(mounted.result.current.loaded).toBe(true));
  return mounted;
}

let account;
beforeEach(async () => {
  phone.beforeSql = null;
  account = await signInForTest();
});

describe("store queries", () => {
  test("follow commits of their own kinds, offline too", async () => {
    onlineManager.setOnline(false);
    const readRides = jest.fn(async () => []);
    const { result } = mount(() => {
      useStoreQuery({ key: ["rides"], kinds: ["ride"], read: readRides });
      return useBikes().data;
    });
    await waitFor(() => expect(result.current).toEqual([]));
    await act(() => addBike(account));
    await waitFor(() => expect(result.current).toHaveLength(1));
    expect(readRides).toHaveBeenCalledTimes(1);
  });

  test("do not keep a first read that a commit overtook", async () => {
    let finishReading;
    const slowly = new Promise((resolve) => (finishReading = resolve));
    const read = async (store) => {
      const bikes = await store.list("bike");
      await slowly;
      return bikes;
    };
    const { result } = mount(
      () => useStoreQuery({ key: ["slow"], kinds: ["bike"], read }).data,
    );
    await act(() => addBike(account));
    finishReading();
    await waitFor(() => expect(result.current).toHaveLength(1));
  });

  test("never show one account's data to the next", async () => {
    await addBike(account);
    const seen = [];
    mount(() => seen.push(useBikes().data));
    await waitFor(() => expect(seen.at(-1)).toHaveLength(1));
    seen.length = 0;
    await act(signOut);
    await act(() => signInForTest(testSession("next")));
    await waitFor(() => expect(seen.at(-1)).toEqual([]));
    expect(seen.filter((bikes) => bikes?.length)).toEqual([]);
  });
});

describe("a draft", () => {
  test("comes back from the store when AsyncStorage has lost it", async () => {
    const before = await mountDraft();
    act(() => before.result.current.setDraft("Headwind"));
    before.unmount();
    reduxStore.dispatch(accountWiped(account.user.id));
    expect((await mountDraft()).result.current.draft).toBe("Headwind");
  });

  test("is stored once after a pause in typing", async () => {
    const { result } = await mountDraft();
    const store = jest.spyOn(account.store, "setSetting");
    for (const text of ["H", "He", "Head"])
      act(() => result.current.setDraft(text));
    await waitFor(async () =>
      expect(await account.store.setting("draft:notes")).toMatchObject({
        value: "Head",
      }),
    );
    expect(store).toHaveBeenCalledTimes(1);
  });

  test("is kept when the store cannot be written", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const before = await mountDraft();
    await act(async () => before.result.current.setDraft("Head"));
    await account.store.list("bike");
    phone.beforeSql = (_, text) => {
      if (text.startsWith("INSERT")) throw new Error("disk is full");
    };
    act(() => before.result.current.setDraft("Headwind"));
    before.unmount();
    expect((await mountDraft()).result.current.draft).toBe("Headwind");
    warn.mockRestore();
  });

  test("stays cleared when an older copy turns up", async () => {
    const before = await mountDraft();
    act(() => before.result.current.clearDraft());
    before.unmount();
    await account.store.database.transaction((sql) =>
      writeSetting(sql, "draft:notes", { revision: 1, value: "Old" }),
    );
    expect((await mountDraft()).result.current.draft).toBeUndefined();
  });

  test("belongs to one account", async () => {
    const before = await mountDraft();
    act(() => before.result.current.setDraft("Private"));
    before.unmount();
    await signInForTest(testSession("next"));
    expect((await mountDraft()).result.current.draft).toBeUndefined();
  });
});
