import type {TFunction} from 'i18next';
import {currencySchema} from '@farestub/core/model';
import type {AuditEntry} from '@farestub/core/model';
import type {Format} from '../../lib/format';

export interface AuditWords {
  title: string;
  detail: string;
}

export const describeAudit = (
  {kind, details}: Pick<AuditEntry, 'kind' | 'details'>,
  t: TFunction,
  format: Format,
): AuditWords => {
  const text = (name: string): string => String(details[name] ?? '');
  const figure = (name: string): number => Number(details[name] ?? 0);

  switch (kind) {
    case 'void': {
      const currency = currencySchema.parse({
        code: details.currency,
        decimals: details.decimals,
      });
      return {
        title: t('audit.void', {serial: text('serial')}),
        detail: `${format.money(figure('amount'), currency)} · ${text('reason')}`,
      };
    }
    case 'stageBack':
      return {
        title: t('audit.stageBack'),
        detail: t('audit.fromTo', {from: text('from'), to: text('to')}),
      };
    case 'lockReset':
      return {
        title: t('audit.lockReset'),
        detail: t('audit.atStage', {stage: text('stage')}),
      };
    case 'fareEdit':
    case 'configEdit':
      return {
        title: t(`audit.${text('action')}.${text('subject')}`, {
          defaultValue: t('audit.edited'),
        }),
        detail: text('name'),
      };
    case 'clockJump':
    case 'clockAccepted':
      return {
        title: t(`audit.${kind}`),
        detail: t('audit.fromTo', {
          from: format.dateTime(text('from')),
          to: format.dateTime(text('to')),
        }),
      };
    case 'modeChange':
      return {
        title: t(
          details.mode === 'linked' ? 'audit.linked' : 'audit.standalone',
        ),
        detail: text('operator'),
      };
    case 'restore': {
      const count = figure('records');
      return {
        title: t('audit.restore'),
        detail: t('audit.records', {count, shown: format.number(count)}),
      };
    }
    case 'powerCut':
      return {
        title: t('audit.powerCut'),
        detail: t('audit.recovery', {
          commits: format.number(figure('commits')),
          lost: format.number(figure('lost')),
        }),
      };
  }
};
