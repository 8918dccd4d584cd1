import type { UseQueryResult } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useStore } from 'zustand';
import {
  type CommuteItem,
  type CommuteRequest,
  getCommuteChoices,
} from '../../commute/commutePlan';
import { useServices } from '../../hooks/useServices';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { useCommutePlanQuery, useExcerptMeasurement } from '../../queries/commuteQueries';
import { useIsOnline } from '../../queries/useIsOnline';
import { listArticleRefIds } from '../../queue/queueRefs';
import type { Folder, QueueRef } from '../../types';

interface CommutePlanState {
  request: CommuteRequest;
  planQuery: UseQueryResult<CommuteItem[]>;
  /** Whether the full text of more articles is being fetched. */
  isMeasuring: boolean;
  /** Replaces `ref` and keeps the other items. */
  removeItem: (ref: QueueRef) => void;
}

/** Plans the commute with the remembered choices, and again after each change. */
export function useCommutePlan(folders: Folder[]): CommutePlanState {
  const choices = getCommuteChoices(useStore(useServices().settingsStore), folders);
  const request = {
    ...choices,
    isOnline: useIsOnline(),
    pacePrefs: useVoicePrefs((prefs) => prefs),
  };
  const [removedRefs, setRemovedRefs] = useState<QueueRef[]>([]);
  const [kept, setKept] = useState({ choices, articleIds: [] as number[] });
  const keptArticleIds = isEqual(kept.choices, choices) ? kept.articleIds : [];
  const planQuery = useCommutePlanQuery({ ...request, removedRefs, keptArticleIds });

  function removeItem({ refType, refId }: QueueRef): void {
    setKept({ choices, articleIds: listArticleRefIds(planQuery.data ?? []) });
    setRemovedRefs([...removedRefs, { refType, refId }]);
  }

  return { request, planQuery, removeItem, isMeasuring: useExcerptMeasurement(request) };
}
