export type TypedNumber =
  | { value: number | null; problem?: undefined }
  | { value?: undefined; problem: "notANumber" | "ambiguousNumber" };

/** "1,234" is a thousand times larger in London than in Berlin. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three, then perhaps decimals after a different mark. */
const GROUPED =
  /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Reads a number as people type it, with either decimal mark. Nothing typed is `null`. */
export function parseTypedNumber(typed: string): TypedNumber {
  const text = typed.trim();
  if (text === "") return { value: null };
  const digits = text.replace(/^[-−+]/, "");
  const sign = /^[-−]/.test(text) ? -1 : 1;
  if (AMBIGUOUS.test(digits)) return { problem: "ambiguousNumber" };
  if (PLAIN.test(digits))
    return { value: sign * Number(digits.replace(",", ".")) };
  const grouped = GROUPED.exec(digits);
  if (!grouped) return { problem: "notANumber" };
  const [, whole, , decimals = ""] = grouped;
  return { value: sign * Number(`${whole.replace(/\D/g, "")}.${decimals}`) };
}
