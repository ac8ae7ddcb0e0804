import { SignInScreen } from './SignInScreen';

export const authRoutes = [{ name: 'SignIn', path: 'sign-in', component: SignInScreen }];
