import { keepPreviousData } from "@tanstack/react-query";
import type { Pool } from "@/records/schemas";
import { loadWeeklyReport, type Week } from "@/services/report/weeklyReport";
import { useLogbookQuery } from "./useLogbook";

export const useWeeklyReport = (pool: Pool, week: Week) =>
  useLogbookQuery(["weeklyReport", pool.id, pool.updatedAt, week], (logbook) => loadWeeklyReport(logbook, pool, week), {
    placeholderData: keepPreviousData,
  });
