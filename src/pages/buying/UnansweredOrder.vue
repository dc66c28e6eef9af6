<script setup lang="ts">
import AppButton from '@/components/kit/AppButton.vue'
import ListRow from '@/components/kit/ListRow.vue'
import MoneyText from '@/components/kit/MoneyText.vue'
import NoticeBar from '@/components/kit/NoticeBar.vue'
import { askToConfirm } from '@/components/kit/overlays'
import PageSection from '@/components/kit/PageSection.vue'
import ProductPlate from '@/components/kit/ProductPlate.vue'
import RowList from '@/components/kit/RowList.vue'
import { useText } from '@/components/useText'
import type { Attempt } from '@/composables/buying/useSubmission'
import { checkoutText } from '@/utils/locales/checkout'
import { wordingOf } from '@/utils/model/catalog'

defineProps<{ attempt: Attempt }>()
const emit = defineEmits<{ abandon: [] }>()

const { t, locale } = useText(checkoutText)

async function abandon(): Promise<void> {
  const question = { title: t('abandonQuestion'), message: t('abandonText'), confirmLabel: t('abandon'), danger: true }
  if (await askToConfirm(question)) emit('abandon')
}
</script>

<template>
  <NoticeBar tone="warn" role="alert" :title="t('unanswered')">{{ t('unansweredText') }}</NoticeBar>
  <PageSection :title="t('goods')">
    <template #action><MoneyText :amount="attempt.seen.total" size="price" /></template>
    <RowList>
      <ListRow v-for="(goods, index) in attempt.goods" :key="index" :title="wordingOf(goods, 'productName', locale)">
        <template #leading><ProductPlate :src="goods.imageUrl" size="small" /></template>
        <template #trailing>× {{ goods.quantity }}</template>
      </ListRow>
    </RowList>
    <div>
      <AppButton variant="quiet" small @click="abandon">{{ t('abandon') }}</AppButton>
    </div>
  </PageSection>
</template>
