id: group
name: Group
summary: Join a discussion with three other candidates.
tip: Assessors watch how you treat people. Build on what someone said, add your own idea with a reason, and move the group forward.
art: speech_balloon
interviewer: {name: Mr Hughes, role: Assessor, art: man_office_worker_light_skin_tone}
answer_seconds: 180
candidates:
  - {name: Zara, art: woman_with_headscarf_medium_skin_tone}
  - {name: Callum, art: man_student_light_skin_tone}
  - {name: Femi, art: artist_dark_skin_tone}
prompts:
  - id: spend-grant
    text: Your school has £1,000 to improve break times. Agree how to spend it.
    hint: Femi has hardly spoken.
    skill: teamwork
    remarks: [Benches. There is nowhere to sit., "No, football goals. Everyone likes football.", I did have one thought... never mind.]
    model_answer: Zara makes a good point about seats. I suggest we spend most on benches and some on goals, because that helps more people. Femi, what was your idea?
  - id: desert-island
    text: You are stranded on an island and can keep two items. Which two?
    hint: Agree what matters most before you choose.
    skill: problem_solving
    remarks: [A water filter. We will not last without one., A speaker. We need to keep our spirits up!, A mirror could signal to ships.]
    model_answer: I agree with Zara about water, and I like Femi's mirror. I think we should keep those two, because they keep us alive and get us rescued. Callum, could you live with that?
  - id: charity-event
    text: Plan a charity event that can be ready in two weeks.
    hint: Check the ideas against the deadline.
    skill: leadership
    remarks: [A music festival with ten bands!, That would take months. A cake sale is safer., Cake sales never raise much.]
    model_answer: I like Zara's music idea, and Callum is right about time. We could run a lunchtime talent show with cakes, because the hall is already free. Shall we share out the jobs?
  - id: phones
    text: Should a workplace ban phones? Reach one view as a group.
    hint: Two people are stuck. Look for what they share.
    skill: communication
    remarks: [Ban them. They distract everyone., That is unfair on people with children to look after., You two have said that three times now.]
    model_answer: Zara and Callum both have a fair point. I suggest phones stay in lockers with one number for emergencies, because people can then focus and still be reached. Does that work for everyone?
  - id: time-running-out
    text: Choose a name for a new café. You have two minutes left.
    hint: Someone needs to watch the clock.
    skill: leadership
    remarks: [I have six more names to read out., Can we go back to the logo?, We still have not chosen anything.]
    model_answer: Femi is right that we need to choose. I suggest we each pick one favourite, because we only have two minutes. Thanks for all those names, Zara. Shall we vote now?
  - id: interrupted
    text: Design an app that helps new students settle in.
    hint: Someone was cut off.
    skill: empathy
    remarks: [What about a map that shows..., "Games! It needs games, with prizes and levels.", I am not sure what problem we are solving.]
    model_answer: Games could be fun, Callum, and Femi asks a good question. I think we should start with getting lost, because every new student worries about it. Zara, can you finish your map idea?
  - id: school-trip
    text: Pick one end-of-year trip that the whole year group can enjoy.
    hint: Who might be left out?
    skill: empathy
    remarks: [A theme park. It is £45 each., Mountain climbing is cheaper., My friend uses a wheelchair. Could she come?]
    model_answer: Femi raises a good point about access. I suggest the science museum, because it is step-free and costs less than the theme park. Zara and Callum, what would make it exciting for you?
  - id: late-delivery
    text: Your shop's delivery is late and 20 customers are waiting. Decide what to do.
    hint: Think about how the customers feel.
    skill: problem_solving
    remarks: [Say nothing. It might turn up., Refund everyone right now., We could ring the driver first.]
    model_answer: I agree with Femi about ringing the driver. Then we should tell customers the new time and offer a refund, because they will trust us more if we are honest. Who wants to make the call?
  - id: green-school
    text: Choose one change that would make a school greener.
    hint: Ask what evidence you would need.
    skill: problem_solving
    remarks: [Solar panels on every roof., The canteen bins are full of food every day., Posters about switching off lights?]
    model_answer: Callum's point about food is interesting. I suggest we start there, because it costs little and we can weigh the waste each week. Femi, could your posters help with that?
  - id: mars-crew
    text: There is one seat left on a mission to Mars. Who should get it?
    hint: Agree how to judge before you pick.
    skill: teamwork
    remarks: ["A doctor, obviously.", An engineer. If the ship breaks we are all in trouble., A farmer. We have to eat.]
    model_answer: Zara, Callum and Femi all make good points. I think we should pick the engineer, because every other job depends on the ship working. Shall we check which skills the crew already has?
  - id: wrong-total
    text: Plan a party for 30 people with a budget of £150.
    hint: Check the sums, and be kind about it.
    skill: communication
    remarks: ["Pizza is £4 each, so that is £90.", Great. Then we can spend £60 on a DJ., That sounds fine to me.]
    model_answer: Pizza is a good idea, Zara, though I make 30 people £120. I suggest we use our own playlist, because that leaves £30 for drinks. Callum, would you like to choose the music?
  - id: empty-shop
    text: A shop on the high street is empty. What should open there?
    hint: Try joining two ideas together.
    skill: creativity
    remarks: [Somewhere to do homework., A gaming café would make more money., Older people need somewhere to meet too.]
    model_answer: Building on Femi's point, we could open a café for older people by day and students after school, because it would earn money at both times. Zara and Callum, how would you split the space?
  - id: taking-over
    text: Share out the jobs for a three-minute group presentation.
    hint: Disagree with the plan, not with the person.
    skill: teamwork
    remarks: [I will just do all of it. It is quicker., Fine by me., I would have liked to do the slides.]
    model_answer: Thanks for offering, Zara. I think we should each take one part, because we are being assessed as a team. Femi could make the slides. Callum, which part would you like?
  - id: advert
    text: Come up with an advert that gets teenagers to drink more water.
    hint: An idea has just been laughed at.
    skill: creativity
    remarks: [What about a talking camel?, That is the silliest thing I have ever heard., We could just list the health facts.]
    model_answer: I like Zara's camel, because people share things that make them laugh. We could have it deliver Femi's health facts in 15 seconds. Callum, what would make you watch it?
  - id: sum-up
    text: The assessor asks your group which club the school should start.
    hint: Sum up fairly, even if your idea lost.
    skill: leadership
    remarks: [I think we said cooking?, I thought it was robotics., Three of us voted for cooking in the end.]
    model_answer: Femi is right about the vote. I suggest we recommend cooking, because everyone needs that skill, and mention Callum's robotics as our second choice. Is everyone happy if I sum that up?
