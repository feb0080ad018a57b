import { t } from "@lingui/core/macro";

export const labelled = (label, value) => t`${label}: ${value}`;

export const inQuotes = (text) => t`“${text}”`;
