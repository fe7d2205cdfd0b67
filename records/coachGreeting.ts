export const GREETING =
  "Hi, I’m Bob. Ask me what to add, about your tests or the weather, or anything on pool and hot tub care.";

/** Offered in an empty thread, and when the coach has nothing nearer to suggest. */
export const STARTER_QUESTIONS = ["Can I swim?", "What should I add?", "Why did my chlorine drop?"];
