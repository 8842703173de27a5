// The screens of the web app's second script. Only `defer-screen.tsx` imports this module.
// There is one split point, since Expo loads every module that two chunks share at startup.
import { CodeSignInScreen } from '../screens/accounts/CodeSignInScreen';
import { ConfirmEmailScreen } from '../screens/accounts/ConfirmEmailScreen';
import { DevicesScreen } from '../screens/accounts/DevicesScreen';
import { NameScreen } from '../screens/accounts/NameScreen';
import { ResetPasswordScreen } from '../screens/accounts/ResetPasswordScreen';
import { SignUpScreen } from '../screens/accounts/SignUpScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { DayBoardScreen } from '../screens/board/DayBoardScreen';
import { ManagerBoardScreen } from '../screens/board/ManagerBoardScreen';
import { ParkingListScreen } from '../screens/board/ParkingListScreen';
import { BookingScreen } from '../screens/bookings/BookingScreen';
import { BookScreen } from '../screens/bookings/BookScreen';
import { MyBookingsScreen } from '../screens/bookings/MyBookingsScreen';
import { BuildingSettingsScreen } from '../screens/buildings/BuildingSettingsScreen';
import { CreateBuildingScreen } from '../screens/buildings/CreateBuildingScreen';
import { JoinBuildingScreen } from '../screens/buildings/JoinBuildingScreen';
import { WaitingScreen } from '../screens/buildings/WaitingScreen';
import { ChatReportsScreen } from '../screens/chat/ChatReportsScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ConversationScreen } from '../screens/chat/ConversationScreen';
import { DirectoryScreen } from '../screens/chat/DirectoryScreen';
import { ClosuresScreen } from '../screens/closures/ClosuresScreen';
import { PendingDeletionScreen } from '../screens/deletion/PendingDeletionScreen';
import { PrivacyScreen } from '../screens/deletion/PrivacyScreen';
import { RequestDeletionScreen } from '../screens/deletion/RequestDeletionScreen';
import { DocumentScreen } from '../screens/documents/DocumentScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { FeedbackResultsScreen } from '../screens/feedback/FeedbackResultsScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { ZoneFeedbackScreen } from '../screens/feedback/ZoneFeedbackScreen';
import { FloorPlansScreen } from '../screens/floor-plans/FloorPlansScreen';
import { HelpQueueScreen } from '../screens/help/HelpQueueScreen';
import { HelpRequestScreen } from '../screens/help/HelpRequestScreen';
import { HelpRequestsScreen } from '../screens/help/HelpRequestsScreen';
import { NewHelpRequestScreen } from '../screens/help/NewHelpRequestScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NewsEditorScreen } from '../screens/news/NewsEditorScreen';
import { NewsListScreen } from '../screens/news/NewsListScreen';
import { NewsPostScreen } from '../screens/news/NewsPostScreen';
import { NotificationLinkScreen } from '../screens/notifications/NotificationLinkScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ResourceImportScreen } from '../screens/resources/ResourceImportScreen';
import { ResourcesScreen } from '../screens/resources/ResourcesScreen';
import { ManageServicesScreen } from '../screens/services/ManageServicesScreen';
import { MyServiceRequestsScreen } from '../screens/services/MyServiceRequestsScreen';
import { ServiceQueueScreen } from '../screens/services/ServiceQueueScreen';
import { ServicesScreen } from '../screens/services/ServicesScreen';
import { UsageScreen } from '../screens/usage/UsageScreen';
import { ZonesScreen } from '../screens/zones/ZonesScreen';

export const deferredScreens = {
  ActivityScreen,
  AdminScreen,
  BookingScreen,
  BookScreen,
  BuildingSettingsScreen,
  ChatReportsScreen,
  ChatScreen,
  ClosuresScreen,
  CodeSignInScreen,
  ConfirmEmailScreen,
  ConversationScreen,
  CreateBuildingScreen,
  DayBoardScreen,
  DevicesScreen,
  DirectoryScreen,
  DocumentScreen,
  DocumentsScreen,
  FeedbackResultsScreen,
  FeedbackScreen,
  FloorPlansScreen,
  HelpQueueScreen,
  HelpRequestScreen,
  HelpRequestsScreen,
  JoinBuildingScreen,
  ManageServicesScreen,
  ManagerBoardScreen,
  MembersScreen,
  MoreScreen,
  MyBookingsScreen,
  MyServiceRequestsScreen,
  NameScreen,
  NewHelpRequestScreen,
  NewsEditorScreen,
  NewsListScreen,
  NewsPostScreen,
  NotificationLinkScreen,
  NotificationSettingsScreen,
  NotificationsScreen,
  ParkingListScreen,
  PendingDeletionScreen,
  PrivacyScreen,
  RequestDeletionScreen,
  ResetPasswordScreen,
  ResourceImportScreen,
  ResourcesScreen,
  ServiceQueueScreen,
  ServicesScreen,
  SignUpScreen,
  UsageScreen,
  WaitingScreen,
  ZoneFeedbackScreen,
  ZonesScreen,
};

export type DeferredScreens = typeof deferredScreens;
