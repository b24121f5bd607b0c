import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type ContractTemplateRoutes = {
  ContractTemplates: undefined;
  /** A new template starts as a copy of another. */
  NewContractTemplate: { sourceTemplateId: string };
  EditContractTemplate: { templateId: string };
};

export const contractTemplateScreens: ScreenDefinitions<ContractTemplateRoutes> = {
  ContractTemplates: {
    path: 'admin/contract-templates',
    component: createLazyScreen(
      () => import('./containers/ContractTemplatesScreen'),
      'ContractTemplatesScreen',
    ),
    access: 'templates:configure',
  },
  NewContractTemplate: {
    path: 'admin/contract-templates/:sourceTemplateId/copy',
    component: createLazyScreen(
      () => import('./containers/NewContractTemplateScreen'),
      'NewContractTemplateScreen',
    ),
    access: 'templates:configure',
    isEditor: true,
  },
  EditContractTemplate: {
    path: 'admin/contract-templates/:templateId',
    component: createLazyScreen(
      () => import('./containers/EditContractTemplateScreen'),
      'EditContractTemplateScreen',
    ),
    access: 'templates:configure',
  },
};
