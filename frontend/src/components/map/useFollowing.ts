import { useEffect, useState } from "react";

/** A rider who has looked around may have no hand free to bring the map back. */
const RECENTER_AFTER_MS = 15_000;

interface Following {
  isPanned: boolean;
  pan(): void;
  recenter(): void;
}

export function useFollowing(): Following {
  const [pans, setPans] = useState(0);
  useEffect(() => {
    if (pans === 0) return;
    const timer = setTimeout(() => setPans(0), RECENTER_AFTER_MS);
    return () => clearTimeout(timer);
  }, [pans]);
  return {
    isPanned: pans > 0,
    pan: () => setPans((count) => count + 1),
    recenter: () => setPans(0),
  };
}
