const REVIEW_VALID_YEARS = 2;

/** Both dates are `YYYY-MM-DD`, which sort as text. */
export function isReviewOverdue(reviewDate: string, today: string): boolean {
  return `${Number(reviewDate.slice(0, 4)) + REVIEW_VALID_YEARS}${reviewDate.slice(4)}` < today;
}
