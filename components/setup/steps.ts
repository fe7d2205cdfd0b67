import type { PoolPart } from "@/services/pools/poolForm";

/** What Bob asks, in order. */
export const SETUP_STEPS: { part: PoolPart; question: string; aside: string }[] = [
  { part: "basics", question: "Hi, I’m Bob!", aside: "Tell me about your water, and I’ll tell you what to pour." },
  { part: "size", question: "How big is it?", aside: "Every dose I give depends on this, so get it close." },
  { part: "care", question: "Which sanitizer?", aside: "Pick what keeps the water clean most days." },
  { part: "place", question: "Where is it?", aside: "Rain and heat change the water, so I watch the sky." },
  { part: "products", question: "What do you have?", aside: "Any brand works. I’ll measure in your own jugs." },
];
