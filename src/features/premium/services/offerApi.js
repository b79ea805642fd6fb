import { api, toQueryResult } from '../../../sync/api';

export const { useGetOfferQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getOffer: build.query({
      // A reconnect invalidates this tag.
      providesTags: ['Collection'],
      queryFn: (argument, { extra }) => toQueryResult(() => extra.billingGateway.getOffer()),
    }),
  }),
});
