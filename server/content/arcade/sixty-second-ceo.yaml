# The player runs a fictional trainer company. effects are added to meters that run from 0 to 100.
- speaker: People team
  art: man_office_worker_medium_dark_skin_tone
  text: The team wants a pay rise.
  left:
    label: Pay more
    effects: {cash: -12, staff: 18, customers: 0, reputation: 4}
  right:
    label: Not this year
    effects: {cash: 12, staff: -12, customers: 0, reputation: 0}
- speaker: Factory
  art: woman_factory_worker_medium_skin_tone
  text: A batch of soles is coming unstuck.
  left:
    label: Recall them
    effects: {cash: -12, staff: 0, customers: 6, reputation: 16}
  right:
    label: Repair on request
    effects: {cash: 8, staff: 0, customers: -6, reputation: -6}
- speaker: Marketing
  art: man_singer_dark_skin_tone
  text: A famous sprinter will wear our trainers, for a fee.
  left:
    label: Sign her
    effects: {cash: -14, staff: 0, customers: 16, reputation: 6}
  right:
    label: Save the money
    effects: {cash: 12, staff: 0, customers: -6, reputation: 0}
- speaker: Finance
  art: woman_office_worker_dark_skin_tone
  text: We could put every price up by £10.
  left:
    label: Raise prices
    effects: {cash: 20, staff: 0, customers: -12, reputation: 0}
  right:
    label: Hold prices
    effects: {cash: -6, staff: 0, customers: 10, reputation: 2}
- speaker: Lab
  art: woman_scientist_light_skin_tone
  text: Recycled foam works, but costs more.
  left:
    label: Switch to it
    effects: {cash: -10, staff: 4, customers: 0, reputation: 16}
  right:
    label: Keep the old foam
    effects: {cash: 12, staff: 0, customers: 0, reputation: -8}
- speaker: Shop floor
  art: man_tipping_hand_medium_skin_tone
  text: Shoppers want us to open on Sundays.
  left:
    label: Open up
    effects: {cash: 8, staff: -12, customers: 12, reputation: 0}
  right:
    label: Stay shut
    effects: {cash: 0, staff: 12, customers: -8, reputation: 0}
- speaker: IT
  art: woman_technologist_medium_dark_skin_tone
  text: The website crashes every Friday night.
  left:
    label: Pay for a fix
    effects: {cash: -10, staff: 0, customers: 16, reputation: 2}
  right:
    label: Staff can restart it
    effects: {cash: 10, staff: -10, customers: 0, reputation: 0}
- speaker: Design
  art: man_artist_medium_light_skin_tone
  text: Let me try a wild new design.
  left:
    label: Go for it
    effects: {cash: -8, staff: 14, customers: 0, reputation: 4}
  right:
    label: Stick to classics
    effects: {cash: 8, staff: -8, customers: 6, reputation: 0}
- speaker: People team
  art: man_office_worker_medium_dark_skin_tone
  text: Shall we try a four-day week?
  left:
    label: Try it
    effects: {cash: 0, staff: 18, customers: -12, reputation: 4}
  right:
    label: Keep five days
    effects: {cash: 4, staff: -8, customers: 8, reputation: 0}
- speaker: Legal
  art: woman_judge_medium_skin_tone
  text: Our advert says “best in Britain”. We can’t prove it.
  left:
    label: Pull the advert
    effects: {cash: 0, staff: 0, customers: -8, reputation: 14}
  right:
    label: Leave it up
    effects: {cash: 4, staff: 0, customers: 12, reputation: -14}
- speaker: Finance
  art: woman_office_worker_dark_skin_tone
  text: A supermarket wants a huge rush order.
  left:
    label: Take it
    effects: {cash: 18, staff: -14, customers: 4, reputation: 0}
  right:
    label: Turn it down
    effects: {cash: -6, staff: 12, customers: 0, reputation: 0}
- speaker: Marketing
  art: man_singer_dark_skin_tone
  text: A school team asks for free kit.
  left:
    label: Sponsor them
    effects: {cash: -8, staff: 4, customers: 0, reputation: 14}
  right:
    label: Offer a discount
    effects: {cash: 6, staff: 0, customers: 4, reputation: -6}
- speaker: Factory
  art: woman_factory_worker_medium_skin_tone
  text: The stitching machine is on its last legs.
  left:
    label: Replace it
    effects: {cash: -12, staff: 12, customers: 6, reputation: 0}
  right:
    label: Patch it up
    effects: {cash: 12, staff: -8, customers: 0, reputation: 0}
- speaker: IT
  art: woman_technologist_medium_dark_skin_tone
  text: Some customer emails have leaked.
  left:
    label: Tell everyone now
    effects: {cash: 0, staff: 0, customers: -8, reputation: 14}
  right:
    label: Hire experts too
    effects: {cash: -14, staff: 0, customers: 6, reputation: 14}
- speaker: Shop floor
  art: man_tipping_hand_medium_skin_tone
  text: A customer was rude to our trainee.
  left:
    label: Back the trainee
    effects: {cash: 0, staff: 14, customers: -8, reputation: 2}
  right:
    label: Calm the customer
    effects: {cash: 0, staff: -10, customers: 12, reputation: 0}
- speaker: Finance
  art: woman_office_worker_dark_skin_tone
  text: A cheaper supplier has a poor safety record.
  left:
    label: Use them
    effects: {cash: 18, staff: -4, customers: 0, reputation: -16}
  right:
    label: Stay put
    effects: {cash: -6, staff: 4, customers: 0, reputation: 10}
- speaker: People team
  art: man_office_worker_medium_dark_skin_tone
  text: We could take on five apprentices.
  left:
    label: Hire them
    effects: {cash: -10, staff: 10, customers: 0, reputation: 10}
  right:
    label: Wait a year
    effects: {cash: 10, staff: -6, customers: 0, reputation: 0}
- speaker: Marketing
  art: man_singer_dark_skin_tone
  text: Time for a half-price weekend?
  left:
    label: Start the sale
    effects: {cash: -8, staff: -4, customers: 20, reputation: 0}
  right:
    label: Full price
    effects: {cash: 12, staff: 2, customers: -8, reputation: 0}
- speaker: Design
  art: man_artist_medium_light_skin_tone
  text: A rival has copied our logo.
  left:
    label: Take legal action
    effects: {cash: -10, staff: 0, customers: 0, reputation: 14}
  right:
    label: Joke about it online
    effects: {cash: 0, staff: 0, customers: 12, reputation: -8}
- speaker: Factory
  art: woman_factory_worker_medium_skin_tone
  text: Orders are late. Shall we work nights?
  left:
    label: Add night shifts
    effects: {cash: 4, staff: -14, customers: 14, reputation: 0}
  right:
    label: Apologise and wait
    effects: {cash: 0, staff: 12, customers: -8, reputation: 0}
- speaker: Lab
  art: woman_scientist_light_skin_tone
  text: We could mend old trainers for free.
  left:
    label: Open a repair bar
    effects: {cash: -10, staff: 0, customers: 10, reputation: 10}
  right:
    label: Charge for repairs
    effects: {cash: 14, staff: 0, customers: -4, reputation: -4}
- speaker: Finance
  art: woman_office_worker_dark_skin_tone
  text: We could rent out the staff canteen.
  left:
    label: Rent it out
    effects: {cash: 16, staff: -12, customers: 0, reputation: 0}
  right:
    label: Keep it
    effects: {cash: -6, staff: 12, customers: 0, reputation: 0}
- speaker: Shop floor
  art: man_tipping_hand_medium_skin_tone
  text: The queues are out of the door.
  left:
    label: Hire more people
    effects: {cash: -12, staff: 10, customers: 10, reputation: 0}
  right:
    label: Add self-checkouts
    effects: {cash: 10, staff: -6, customers: 4, reputation: -4}
- speaker: Marketing
  art: man_singer_dark_skin_tone
  text: A bad review is going viral.
  left:
    label: Reply in person
    effects: {cash: 0, staff: -6, customers: 0, reputation: 14}
  right:
    label: Send out vouchers
    effects: {cash: -10, staff: 0, customers: 14, reputation: 0}
- speaker: IT
  art: woman_technologist_medium_dark_skin_tone
  text: A chatbot could answer customers.
  left:
    label: Use the bot
    effects: {cash: 14, staff: 6, customers: -12, reputation: 0}
  right:
    label: Keep real people
    effects: {cash: -8, staff: 0, customers: 10, reputation: 6}
- speaker: People team
  art: man_office_worker_medium_dark_skin_tone
  text: Staff want a day off to volunteer.
  left:
    label: Give the day
    effects: {cash: -8, staff: 8, customers: -4, reputation: 12}
  right:
    label: We’re too busy
    effects: {cash: 8, staff: -8, customers: 6, reputation: 0}
- speaker: Legal
  art: woman_judge_medium_skin_tone
  text: A reporter asks to tour the factory.
  left:
    label: Show her round
    effects: {cash: 0, staff: -6, customers: 0, reputation: 14}
  right:
    label: No visitors
    effects: {cash: 4, staff: 8, customers: 0, reputation: -8}
- speaker: Design
  art: man_artist_medium_light_skin_tone
  text: We could make a wider range of sizes.
  left:
    label: Add the sizes
    effects: {cash: -12, staff: 0, customers: 14, reputation: 8}
  right:
    label: Keep the range
    effects: {cash: 12, staff: 0, customers: -4, reputation: -4}
- speaker: Finance
  art: woman_office_worker_dark_skin_tone
  text: Our smallest shop loses money.
  left:
    label: Close it
    effects: {cash: 18, staff: -8, customers: -6, reputation: 0}
  right:
    label: Give it a year
    effects: {cash: -8, staff: 8, customers: 4, reputation: 4}
- speaker: Factory
  art: woman_factory_worker_medium_skin_tone
  text: It’s 33 degrees on the factory floor.
  left:
    label: Buy cooling
    effects: {cash: -10, staff: 16, customers: 0, reputation: 2}
  right:
    label: Finish at noon
    effects: {cash: 0, staff: 12, customers: -10, reputation: 4}
- speaker: Marketing
  art: man_singer_dark_skin_tone
  text: Shall we sell just 100 pairs in gold?
  left:
    label: Limited edition
    effects: {cash: 16, staff: 0, customers: -8, reputation: 2}
  right:
    label: Make plenty
    effects: {cash: -4, staff: 0, customers: 14, reputation: -2}
- speaker: Lab
  art: woman_scientist_light_skin_tone
  text: Electric vans would cut our fumes.
  left:
    label: Buy them
    effects: {cash: -12, staff: 0, customers: 0, reputation: 18}
  right:
    label: Keep the diesels
    effects: {cash: 12, staff: 0, customers: 0, reputation: -8}
- speaker: Shop floor
  art: man_tipping_hand_medium_skin_tone
  text: Should returns be free?
  left:
    label: Make them free
    effects: {cash: -10, staff: 0, customers: 16, reputation: 0}
  right:
    label: Charge £3
    effects: {cash: 14, staff: 0, customers: -8, reputation: 0}
- speaker: People team
  art: man_office_worker_medium_dark_skin_tone
  text: Our best designer has another offer.
  left:
    label: Match it
    effects: {cash: -10, staff: 12, customers: 4, reputation: 0}
  right:
    label: Wish her well
    effects: {cash: 10, staff: -8, customers: 0, reputation: 4}
- speaker: Legal
  art: woman_judge_medium_skin_tone
  text: We paid a small supplier late again.
  left:
    label: Pay today
    effects: {cash: -10, staff: 0, customers: 0, reputation: 14}
  right:
    label: Pay next month
    effects: {cash: 14, staff: 0, customers: 0, reputation: -12}
- speaker: IT
  art: woman_technologist_medium_dark_skin_tone
  text: Staff need training on the new tills.
  left:
    label: Close for a day
    effects: {cash: 0, staff: 14, customers: -10, reputation: 0}
  right:
    label: Learn on the job
    effects: {cash: 6, staff: -10, customers: 6, reputation: 0}
