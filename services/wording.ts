/** "Sand filter · Heater". Empty parts are left out. */
export const dotted = (...parts: unknown[]) => parts.filter(Boolean).join(" · ");
