export interface PageRange {
  offset: number;
  limit: number;
}

export const FIRST_PAGE: PageRange = {offset: 0, limit: 40};
