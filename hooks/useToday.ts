import { startOfDay } from "date-fns/startOfDay";
import { MINUTE_MS } from "@/engine";
import { useNow } from "./useNow";

/** The start of the local day, in milliseconds. It changes at midnight, so it suits a query's key. */
export const useToday = () => startOfDay(useNow(MINUTE_MS)).getTime();
