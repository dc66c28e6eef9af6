<script setup lang="ts">
import OfferFields from '@/components/catalog/OfferFields.vue'
import AppButton from '@/components/kit/AppButton.vue'
import FactItem from '@/components/kit/FactItem.vue'
import FactList from '@/components/kit/FactList.vue'
import NoticeBar from '@/components/kit/NoticeBar.vue'
import PageSection from '@/components/kit/PageSection.vue'
import ActionDialog from '@/components/kit/ActionDialog.vue'
import { useText } from '@/components/useText'
import { useOfferForm } from '@/composables/catalog/useOfferForm'
import { useAction } from '@/composables/data/useAction'
import { useSession } from '@/composables/session/useSession'
import { useFeedback } from '@/composables/useFeedback'
import { catalogText } from '@/utils/locales/catalogAdmin'
import { commonText } from '@/utils/locales/common'
import { wordingOf, type Offer } from '@/utils/model/catalog'
import { formatYuan } from '@/utils/money/fen'

const props = defineProps<{ offer: Offer }>()
const emit = defineEmits<{ close: [] }>()
const { t, dayOf, locale } = useText(catalogText)
const { t: common } = useText(commonText)
const { toast } = useFeedback()

const asSupplier = !useSession().hasRole('catalog_admin')
const { form, action, submit } = useOfferForm(props.offer, asSupplier)
const setActive = useAction('setOfferActive')

async function save(): Promise<void> {
  const outcome = await submit()
  if (!outcome.ok) return
  toast(outcome.value.riseWaits ? t('riseSent') : common('saved'))
  emit('close')
}

async function toggle(): Promise<void> {
  if ((await setActive.run({ offerId: props.offer.id, active: !props.offer.active })).ok) emit('close')
}
</script>

<template>
  <ActionDialog :title="t('editOffer')" :dirty="form.dirty" :action="action" @submit="save" @dismiss="$emit('close')">
    <div class="spread">
      <div class="grow">
        <p class="strong clamp">{{ wordingOf(offer, 'productName', locale) }}</p>
        <p class="soft small">{{ offer.supplierName }}</p>
      </div>
      <AppButton
        v-if="!asSupplier"
        small
        :busy="setActive.busy.value"
        :disabled="form.dirty || !action.enabled.value"
        @click="toggle"
      >
        {{ t(offer.active ? 'archive' : 'restore') }}
      </AppButton>
    </div>
    <OfferFields :model-value="form.values" :errors="form.errors" />
    <NoticeBar v-if="asSupplier && (form.values.unitPrice ?? 0) > offer.unitPrice" tone="warn">
      {{ t('riseWillWait', { price: formatYuan(offer.unitPrice) }) }}
    </NoticeBar>
    <PageSection :title="t('priceHistory')">
      <FactList>
        <FactItem v-for="{ at, unitPrice } in [...offer.priceHistory].reverse()" :key="at" :label="dayOf(at)">{{
          formatYuan(unitPrice)
        }}</FactItem>
      </FactList>
    </PageSection>
  </ActionDialog>
</template>
