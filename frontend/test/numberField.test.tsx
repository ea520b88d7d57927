import { between, wholeBetween } from "@ride-tracker/core/contract";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { z } from "zod";
import { NumberField } from "../src/components/form/NumberField";
import { useSchemaForm } from "../src/components/form/useSchemaForm";
import { applyPreferences } from "../src/i18n";
import { validation } from "../src/i18n/texts/en.json";

function openField(
  rule,
  { language = "en", units = "metric", initial, ...props } = {},
) {
  applyPreferences({ language, units });
  const schema = z.object({ amount: rule });
  let form;
  function Form() {
    form = useSchemaForm(schema, { amount: initial });
    return <NumberField form={form} name="amount" label="Amount" {...props} />;
  }
  render(<Form />);
  const input = () => screen.getByLabelText("Amount");
  const type = (text) => act(async () => fireEvent.changeText(input(), text));
  async function submit(text) {
    if (text !== undefined) await type(text);
    let saved;
    await act(() => form.handleSubmit(({ amount }) => void (saved = amount))());
    return saved;
  }
  return { input, type, submit };
}

test("a decimal comma gives the number and stays as typed", async () => {
  const { input, submit } = openField(between(20, 300), { unit: "kg" });
  expect(await submit("72,50")).toBe(72.5);
  expect(input()).toHaveDisplayValue("72,50");
});

test.each([
  ["1,234", validation.ambiguousNumber],
  ["heavy", validation.notANumber],
  ["", validation.notANumber],
  ["-5", "Enter 20 kg or more."],
  ["301", "Enter 300 kg or less."],
])(
  "%j is kept, with a message that goes once it is put right",
  async (typed, message) => {
    const { input, type, submit } = openField(between(20, 300), { unit: "kg" });
    expect(await submit(typed)).toBeUndefined();
    expect(input()).toHaveDisplayValue(typed);
    screen.getByText(message);
    await type("70");
    expect(screen.queryByText(message)).toBeNull();
  },
);

test("an optional field takes empty as none, but never nonsense", async () => {
  const { submit } = openField(between(1, 2000).nullable(), { initial: 40 });
  expect(await submit("4o")).toBeUndefined();
  expect(await submit("")).toBeNull();
});

test("pounds are stored as kilograms, and the limit shown can be typed", async () => {
  const { submit } = openField(between(20, 300), {
    unit: "kg",
    units: "imperial",
  });
  expect(await submit("150")).toBeCloseTo(68.04, 2);
  await submit("44");
  screen.getByText("Enter 45 lb or more.");
  expect(await submit("45")).toBeGreaterThan(20);
});

test("a value that was not touched is saved exactly, whatever it is shown in", async () => {
  const { input, submit } = openField(between(20, 300), {
    unit: "kg",
    units: "imperial",
    language: "de",
    initial: 72.5,
  });
  expect(input()).toHaveDisplayValue("159,84");
  expect(await submit()).toBe(72.5);
});

test("miles become whole kilometers where the schema wants them", async () => {
  const { submit } = openField(wholeBetween(1, 10_000), {
    unit: "km",
    units: "imperial",
    whole: true,
  });
  expect(await submit("2000")).toBe(3219);
});
