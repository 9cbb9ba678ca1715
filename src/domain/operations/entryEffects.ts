import type { LaborEntry } from '../../api/schema';
import { hasItem, removeItem, upsertItem } from '../records';
import { updateCall, updateJob, type Effects } from './effects';
import { closeLaborEntry, startJob } from './jobTransitions';

/** Effects of the entries that record work on a job: labor, parts, damage, photos and the signature. */
export const entryEffects = {
  startTimer: ({ jobId, laborEntryId }, context) =>
    updateJob(context.records, jobId, job => {
      if (hasItem(job.laborEntries, laborEntryId)) {
        return job;
      }
      const entry: LaborEntry = {
        id: laborEntryId,
        jobId,
        jobType: job.type,
        userId: context.actor.id,
        startAt: context.performedAt,
        endAt: null,
        minutes: 0,
      };
      return { ...startJob(job, context), laborEntries: [...job.laborEntries, entry] };
    }),

  stopTimer: ({ jobId, laborEntryId }, { records, performedAt }) =>
    updateJob(records, jobId, job => ({
      ...job,
      laborEntries: job.laborEntries.map(entry =>
        entry.id === laborEntryId ? closeLaborEntry(entry, performedAt) : entry,
      ),
    })),

  saveLaborEntry: ({ endAt, ...fields }, { records }) =>
    updateJob(records, fields.jobId, job => {
      const entry = closeLaborEntry({ ...fields, jobType: job.type }, endAt);
      return { ...job, laborEntries: upsertItem(job.laborEntries, entry) };
    }),

  removeLaborEntry: ({ jobId, laborEntryId }, { records }) =>
    updateJob(records, jobId, job => ({
      ...job,
      laborEntries: removeItem(job.laborEntries, laborEntryId),
    })),

  addPart: (payload, { records, actor, performedAt }) =>
    updateJob(records, payload.jobId, job => ({
      ...job,
      parts: upsertItem(job.parts, {
        ...payload,
        jobType: job.type,
        partNumber: payload.partNumber ?? '',
        catalogPartId: payload.catalogPartId ?? null,
        addedBy: actor.id,
        addedAt: performedAt,
      }),
    })),

  removePart: ({ jobId, partId }, { records }) =>
    updateJob(records, jobId, job => ({ ...job, parts: removeItem(job.parts, partId) })),

  removePhoto: ({ jobId, photoId }, { records }) =>
    updateJob(records, jobId, job => ({ ...job, photos: removeItem(job.photos, photoId) })),

  flagDamage: ({ jobId, note }, { records }) =>
    updateCall(records, jobId, call => ({
      ...call,
      damageFlag: true,
      damageNote: note.trim(),
      damageReviewed: call.damageReviewed && note.trim() === call.damageNote,
    })),

  reviewDamage: ({ jobId }, { records }) =>
    updateCall(records, jobId, call => ({ ...call, damageReviewed: true })),

  signJob: ({ jobId, signerName, path }, { records, performedAt }) =>
    updateJob(records, jobId, job => ({
      ...job,
      signature: { signerName, path, signedAt: performedAt },
    })),
} satisfies Effects;
