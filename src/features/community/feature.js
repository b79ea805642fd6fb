import { withAccount } from '../auth/withAccount';
import BlockedUsersScreen from './BlockedUsersScreen';
import {
  blockProfile,
  deletePost,
  followProfile,
  unblockProfile,
  unfollowProfile,
} from './communityCommands';
import CommunityRulesScreen from './CommunityRulesScreen';
import CommunityScreen from './CommunityScreen';
import ComposeScreen from './ComposeScreen';
import { removeDraftUploads, startDraftCompletion } from './draftActions';
import FollowListScreen from './FollowListScreen';
import LocationFeedScreen from './LocationFeedScreen';
import MyPostsScreen from './MyPostsScreen';
import PeopleScreen from './PeopleScreen';
import ProfileScreen from './ProfileScreen';
import { publishingSlice } from './publishingSlice';
import { startReportConfirmation, submitReport } from './reportCommand';

export const communityFeature = {
  tab: {
    name: 'Community',
    component: CommunityScreen,
    path: 'community',
    icon: 'people',
    labelKey: 'community.title',
  },
  screens: [
    { name: 'Profile', component: ProfileScreen, path: 'profiles/:profileId' },
    {
      name: 'FollowList',
      component: FollowListScreen,
      path: 'profiles/:profileId/:relation(followers|following)',
    },
    { name: 'People', component: PeopleScreen, path: 'community/people' },
    { name: 'LocationFeed', component: LocationFeedScreen, path: 'locations/:locationId/posts' },
    { name: 'Compose', component: withAccount(ComposeScreen), path: 'compose' },
    { name: 'MyPosts', component: withAccount(MyPostsScreen), path: 'me/posts' },
    { name: 'BlockedUsers', component: withAccount(BlockedUsersScreen), path: 'settings/blocked' },
    { name: 'CommunityRules', component: CommunityRulesScreen, path: 'community/rules' },
  ],
  slices: [publishingSlice],
  commands: [
    followProfile,
    unfollowProfile,
    blockProfile,
    unblockProfile,
    deletePost,
    removeDraftUploads,
    submitReport,
  ],
  getUserSpecs: (uid) => [
    { collection: 'follows', where: [['follower_id', '==', uid]] },
    { collection: 'blocks', where: [['blocker_id', '==', uid]] },
    { collection: 'posts', where: [['author_id', '==', uid]] },
  ],
  start(context) {
    startDraftCompletion(context);
    startReportConfirmation(context);
  },
};
