import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import {
  listScoreSessions,
  sumPracticeByPeriod,
  sumPracticeByScore,
} from "@/database/practiceHistoryRepository";
import { listWeeks } from "@/helpers/weeks";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { useServices } from "@/hooks/useServices";
import { selectRecordsVersion } from "@/store/recordsSlice";
import { selectUserId } from "@/store/sessionSlice";

export const CHART_WEEK_COUNT = 8;
export const SESSION_LIST_LIMIT = 50;

/** Runs `query(services, userId, argument)` while the screen is visible, again when records change. */
function useRecordQuery(query, argument) {
  const services = useServices();
  const userId = useSelector(selectUserId);
  const recordsVersion = useSelector(selectRecordsVersion);
  const isVisible = useIsScreenVisible();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!isVisible) return undefined;
    let isCurrent = true;
    query(services, userId, argument).then(
      (data) => isCurrent && setResult({ userId, data }),
      (error) => isCurrent && setResult({ userId, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [query, argument, services, userId, recordsVersion, isVisible, attemptCount]);

  const { data, error } = result.userId === userId ? result : {};
  return { data, error, refetch: () => setAttemptCount(attemptCount + 1) };
}

function queryWeeks({ database, clock }, userId, weeksAgo) {
  const periods = listWeeks(clock.getNow(), { weekCount: CHART_WEEK_COUNT, weeksAgo });
  return sumPracticeByPeriod(database, { userId, periods });
}

function queryScores({ database }, userId) {
  return sumPracticeByScore(database, userId);
}

function querySessions({ database }, userId, scoreId) {
  return listScoreSessions(database, { userId, scoreId, limit: SESSION_LIST_LIMIT });
}

export const useWeeklyPractice = (weeksAgo = 0) => useRecordQuery(queryWeeks, weeksAgo);
export const usePracticeByScore = () => useRecordQuery(queryScores);
export const useScoreSessions = (scoreId) => useRecordQuery(querySessions, scoreId);
